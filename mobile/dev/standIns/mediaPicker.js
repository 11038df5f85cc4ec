const createPickedFile = (name) => {
    const file = new Blob([name]);
    return { file, uri: `file:///picked/${name}`, byteCount: file.size };
};

/** Acts as a user who picks a small file. */
export const createMediaPickerStandIn = () => ({
    pickPhoto: async () => createPickedFile('photo.jpg'),
    pickCertificate: async () => createPickedFile('certificate.pdf'),
});
