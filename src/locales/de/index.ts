import app from './app.json';
import page from './page.json';

export const de = { ...app, page };
