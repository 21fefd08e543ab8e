import { useDependencies } from '../context/DependenciesContext';
import { useStoreControls } from '../context/StoreContext';
import { useChangeSettings } from '../storage/hooks';
import { resetStoredState } from '../storage/rootReducer';

type ClearingResult = 'done' | 'failed' | 'discarded';

/** Returns a function that deletes everything that the app has stored. A failed step does not stop the others. */
export function useClearLocalData(clearAccountData: () => Promise<void>): () => Promise<ClearingResult> {
    const { blocking, browsingData, fileSystem } = useDependencies();
    const { deleteStoredSlices } = useStoreControls();
    const changeSettings = useChangeSettings();

    /** Subdirectories stay: deleting the WebView's in a live process breaks its cache and storage. */
    async function deleteFiles(directory: string): Promise<void> {
        const entries = await fileSystem.readDir(directory);
        await Promise.all(entries.filter(entry => entry.isFile()).map(entry => fileSystem.unlink(entry.path)));
    }

    return async () => {
        // The app returns to onboarding, which unmounts the WebViews before their data is deleted.
        if (!(await changeSettings(resetStoredState()))) {
            return 'discarded';
        }
        const appResults = await Promise.allSettled([
            deleteStoredSlices(),
            blocking.clearData(),
            clearAccountData(),
            // The image picker's copies, and the photos that the sites took with the camera.
            deleteFiles(fileSystem.CachesDirectoryPath),
            deleteFiles(fileSystem.ExternalDirectoryPath),
        ]);
        const webViewResults = await Promise.allSettled([browsingData.deleteBrowsingData()]);
        return [...appResults, ...webViewResults].every(result => result.status === 'fulfilled') ? 'done' : 'failed';
    };
}
