import type { ReactElement } from 'react';
import { USERS } from '../content';

/** The key marks the logged-out state, so that a new browser profile starts logged in. */
const LOGGED_OUT_KEY = 'isLoggedOut';

export const LOGIN_PATH = '/accounts/login/';

export function isLoggedOut(): boolean {
    return localStorage.getItem(LOGGED_OUT_KEY) !== null;
}

export function logOut(): void {
    localStorage.setItem(LOGGED_OUT_KEY, 'true');
    location.assign(LOGIN_PATH);
}

function logIn(): void {
    localStorage.removeItem(LOGGED_OUT_KEY);
    location.replace('/');
}

export function LoginPage(): ReactElement {
    return (
        <main role="main">
            <form className="stack login" action={logIn}>
                <h1>Photos</h1>
                <input
                    name="username"
                    aria-label="Username"
                    placeholder="Username"
                    defaultValue={USERS.viewer.username}
                />
                <input
                    name="password"
                    type="password"
                    aria-label="Password"
                    placeholder="Password"
                    autoComplete="off"
                />
                <button className="button primary">Log in</button>
                <p className="muted">This is a sample site. It needs no password.</p>
            </form>
        </main>
    );
}
