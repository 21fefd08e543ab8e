import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
    /** Returns null when no token is stored or the stored one cannot be decrypted. */
    getToken(): Promise<string | null>;
    setToken(token: string): Promise<void>;
    deleteToken(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TokenStore');
