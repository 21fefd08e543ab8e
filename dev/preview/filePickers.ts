import type { Dependencies } from '../../src/context/DependenciesContext';

/** Resolves to an object URL per chosen file, and to none when the user cancels. */
function pickFiles(accept: string): Promise<string[]> {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    return new Promise(resolve => {
        input.addEventListener('change', () =>
            resolve([...(input.files ?? [])].map(file => URL.createObjectURL(file))),
        );
        input.addEventListener('cancel', () => resolve([]));
        input.click();
    });
}

export const previewImagePicker: Dependencies['imagePicker'] = {
    launchImageLibrary: async () => ({ assets: (await pickFiles('image/*')).map(uri => ({ uri })) }),
};

export const previewFileSystem: Dependencies['fileSystem'] = {
    CachesDirectoryPath: '/cache',
    ExternalDirectoryPath: '/external',
    pickFile: () => pickFiles(''),
    read: async (uri, byteCount) => {
        const blob = await (await fetch(uri)).blob();
        const bytes = new Uint8Array(await blob.slice(0, byteCount).arrayBuffer());
        return Array.from(bytes, byte => String.fromCharCode(byte)).join('');
    },
    readDir: async () => [],
    unlink: async () => undefined,
};
