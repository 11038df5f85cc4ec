/** Presses Export on the export screen and returns the path of the downloaded file. */
export const downloadExport = async (app) => {
    const download = app.page.waitForEvent('download');
    await app.pressControl('Export');
    return (await download).path();
};

/** Presses the control that opens the file dialog, and picks `file` there. */
export const pickFile = async (app, controlName, file) => {
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.pressControl(controlName);
    await (await fileChooser).setFiles(file);
};
