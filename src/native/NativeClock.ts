import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
    /**
     * Returns milliseconds on a clock that counts sleep, continues across restarts and reboots, never decreases, and
     * ignores changes of the date, time and zone. Only differences between its values have a meaning. It never throws.
     */
    getMonotonicMs(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Clock');
