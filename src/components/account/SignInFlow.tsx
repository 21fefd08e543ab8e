import MailIcon from 'lucide-react-native/icons/mail';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatePanel } from '../StatePanel';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

export function SignInFlow(): ReactElement {
    const { t } = useTranslation();
    const [email, setEmail] = useState('');
    const [isCodeSent, setIsCodeSent] = useState(false);

    function showCodeForm(recipient: string): void {
        setEmail(recipient);
        setIsCodeSent(true);
    }

    if (isCodeSent) {
        return (
            <StatePanel
                icon={MailIcon}
                title={t('account.code.title')}
                description={t('account.code.description', { email })}
            >
                <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
            </StatePanel>
        );
    }
    return (
        <StatePanel icon={UserRoundIcon} title={t('account.email.title')} description={t('account.email.description')}>
            <EmailForm initialEmail={email} onCodeSent={showCodeForm} />
        </StatePanel>
    );
}
