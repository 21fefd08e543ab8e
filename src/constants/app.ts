import appConfig from '../../app.json';
import packageManifest from '../../package.json';

export { default as APP_ICON } from '../assets/app-icon.png';

export const APP_NAME: string = appConfig.expo.name;

export const APP_VERSION: string = packageManifest.version;
