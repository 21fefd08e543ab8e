import { useQueryClient } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';
import { API_CACHE_STORAGE_KEY } from '../api/queryClient';
import { useDependencies } from '../context/DependenciesContext';
import { useSession } from '../context/SessionContext';
import { resetStoredState } from '../storage/persistSlice';

/** Returns a function that resolves to false when a step failed. A failed step does not stop the others. */
export function useClearLocalData(): () => Promise<boolean> {
    const { blocking, browsingData, fileSystem, storage } = useDependencies();
    const { endSession } = useSession();
    const queryClient = useQueryClient();
    const dispatch = useDispatch();

    /** Subdirectories stay: deleting the WebView's in a live process breaks its cache and storage. */
    async function deleteFiles(directory: string): Promise<void> {
        const entries = await fileSystem.readDir(directory);
        await Promise.all(entries.filter(entry => entry.isFile()).map(entry => fileSystem.unlink(entry.path)));
    }

    return async () => {
        // The app returns to onboarding, which unmounts the WebViews before their data is deleted.
        dispatch(resetStoredState());
        queryClient.clear();
        const appResults = await Promise.allSettled([
            blocking.clearData(),
            endSession(),
            storage.removeItem(API_CACHE_STORAGE_KEY),
            // The image picker's copies, and the photos that the sites took with the camera.
            deleteFiles(fileSystem.CachesDirectoryPath),
            deleteFiles(fileSystem.ExternalDirectoryPath),
        ]);
        const webViewResults = await Promise.allSettled([browsingData.deleteBrowsingData()]);
        return [...appResults, ...webViewResults].every(result => result.status === 'fulfilled');
    };
}
