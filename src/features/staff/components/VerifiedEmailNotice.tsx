import {useTranslation} from 'react-i18next';
import {Notice} from '../../../shared/components';

interface VerifiedEmailNoticeProps {
  email: string | null;
}

/** Users enter their own name and phone, so only the email identifies an account. */
export function VerifiedEmailNotice({email}: VerifiedEmailNoticeProps) {
  const {t} = useTranslation();

  return email ? (
    <Notice
      tone="success"
      icon="shield-checkmark-outline"
      title={email}
      message={t('staff.editor.verified')}
    />
  ) : (
    <Notice
      tone="warning"
      title={t('staff.list.noEmail')}
      message={t('staff.editor.unverified')}
    />
  );
}
