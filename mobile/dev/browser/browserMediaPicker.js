const pickFile = (accept) =>
    new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file', accept });
        input.addEventListener('cancel', () => resolve(null));
        input.addEventListener('change', () => {
            const [file] = input.files;
            resolve({ file, uri: URL.createObjectURL(file), byteCount: file.size });
        });
        input.click();
    });

export const browserMediaPicker = {
    pickPhoto: () => pickFile('image/jpeg,image/png,image/webp'),
    pickCertificate: () => pickFile('application/pdf,image/jpeg,image/png'),
};
