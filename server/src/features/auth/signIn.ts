import type { AppContext } from '../../context.js';
import { getOrCreateProfile, updateLanguage } from '../profile/service.js';
import { redeemCode, type CodeGuess } from './redeemCode.js';
import type { SignInResult } from './schemas.js';
import { createSession } from './sessions.js';

export function signIn(context: AppContext, guess: CodeGuess, language: string): Promise<SignInResult> {
    return redeemCode(context, guess, async transaction => {
        const profile = await getOrCreateProfile(transaction, guess.email);
        await updateLanguage(transaction, profile.id, language);
        return { token: await createSession(transaction, profile.id), profile };
    });
}
