import app from './app.json';
import page from './page.json';

export const hi = { ...app, page };
