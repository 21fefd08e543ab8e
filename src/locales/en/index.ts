import app from './app.json';
import page from './page.json';

export const en = { ...app, page };
