import { pickBrowserFile } from './browserFiles';

const pickFile = async (accept) => {
    const file = await pickBrowserFile(accept);
    return file && { file, uri: URL.createObjectURL(file), byteCount: file.size };
};

export const browserMediaPicker = {
    pickPhoto: () => pickFile('image/jpeg,image/png,image/webp'),
    pickCertificate: () => pickFile('application/pdf,image/jpeg,image/png'),
};
