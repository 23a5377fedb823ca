import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {getErrorCode, type UserRead} from '../../../services/api';
import {
  Button,
  ErrorNotice,
  IconTile,
  ListCard,
  Notice,
  SelectionRow,
  Sheet,
  SubmitButton,
} from '../../../shared/components';
import {ALL_ROLES} from '../../../shared/navigation';
import {useCurrentUser} from '../../auth';
import type {RoleEditor} from '../hooks/useRoleEditor';
import {ROLE_STYLES} from '../utils/role.utils';
import {VerifiedEmailNotice} from './VerifiedEmailNotice';

interface RoleSheetProps {
  editor: RoleEditor;
}

export function RoleSheet({editor}: RoleSheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const {sheet, user, error} = editor;
  const isChanged = editor.role !== user?.role;

  function openJobs({id, name}: UserRead) {
    sheet.close();
    navigation.navigate('EngineerJobs', {engineerId: id, engineerName: name});
  }

  const footer =
    user && getErrorCode(error) === 'engineer_has_open_jobs' ? (
      <>
        <ErrorNotice error={error} />
        <Button
          label={t('staff.editor.openJobs')}
          onPress={() => openJobs(user)}
        />
      </>
    ) : (
      <>
        {isChanged && user?.id === currentUser.id && !error && (
          <Notice tone="warning" message={t('staff.editor.ownRole')} />
        )}
        <SubmitButton
          label={t('staff.editor.save')}
          onPress={editor.saveRole}
          isDisabled={!isChanged}
          isLoading={editor.isPending}
          error={error}
        />
      </>
    );

  return (
    <Sheet
      title={user?.name || t('staff.list.unnamed')}
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      footer={footer}>
      {user && <VerifiedEmailNotice email={user.email} />}
      <ListCard>
        {ALL_ROLES.map(role => (
          <SelectionRow
            key={role}
            role="radio"
            leading={<IconTile {...ROLE_STYLES[role]} />}
            title={t(`staff.roles.${role}.name`)}
            subtitle={t(`staff.roles.${role}.description`)}
            isSelected={role === editor.role}
            isDisabled={editor.isPending}
            onPress={() => editor.selectRole(role)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
