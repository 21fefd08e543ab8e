import app from './app.json';
import page from './page.json';

export const fr = { ...app, page };
