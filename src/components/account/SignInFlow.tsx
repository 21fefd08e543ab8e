import MailIcon from 'lucide-react-native/icons/mail';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { MUTATION_RESULT_TOPIC } from '../../api/useApiMutation';
import { useSnackbar } from '../../context/SnackbarContext';
import { isCodeExpected, saveCodeRequest } from '../../storage/accountRequests';
import { useAppSelector } from '../../storage/hooks';
import { NoticeBanner } from '../NoticeBanner';
import { StatePanel } from '../StatePanel';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

export function SignInFlow(): ReactElement {
    const { t } = useTranslation();
    const { hideSnackbar } = useSnackbar();
    const dispatch = useDispatch();
    const codeRequest = useAppSelector(state => state.accountRequests.codeRequest);
    const [email, setEmail] = useState(codeRequest?.email ?? '');
    const [isEnteringCode, setIsEnteringCode] = useState(() => isCodeExpected(codeRequest, Date.now()));
    const [warning, setWarning] = useState<string | null>(null);

    function showCodeForm(recipient: string, requestWarning: string | null): void {
        setEmail(recipient);
        setWarning(requestWarning);
        setIsEnteringCode(true);
    }

    function showEmailForm(): void {
        dispatch(saveCodeRequest(null));
        hideSnackbar(MUTATION_RESULT_TOPIC);
        setIsEnteringCode(false);
    }

    if (isEnteringCode) {
        return (
            <StatePanel
                icon={MailIcon}
                title={t('account.code.title')}
                description={t('account.code.description', { email })}
            >
                {warning !== null && <NoticeBanner icon={TriangleAlertIcon} tone="warning" message={warning} />}
                <CodeForm email={email} onWarningChange={setWarning} onChangeEmail={showEmailForm} />
            </StatePanel>
        );
    }
    return (
        <StatePanel icon={UserRoundIcon} title={t('account.email.title')} description={t('account.email.description')}>
            <EmailForm initialEmail={email} onCodeExpected={showCodeForm} />
        </StatePanel>
    );
}
