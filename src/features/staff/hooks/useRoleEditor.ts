import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Role, UserRead} from '../../../services/api';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {useToast} from '../../../shared/hooks/useToast';
import {useChangeRole} from './useUsers';

export type RoleEditor = ReturnType<typeof useRoleEditor>;

export function useRoleEditor() {
  const {t} = useTranslation();
  const showToast = useToast();
  const sheet = useDisclosure();
  const {mutate, reset, isPending, error} = useChangeRole();
  const [user, setUser] = useState<UserRead>();
  const [role, setRole] = useState<Role>('customer');

  function selectRole(selectedRole: Role) {
    reset();
    setRole(selectedRole);
  }

  function editUser(selectedUser: UserRead) {
    setUser(selectedUser);
    selectRole(selectedUser.role);
    sheet.open();
  }

  function handleSaved() {
    showToast(t('staff.editor.saved'));
    sheet.close();
  }

  function saveRole() {
    if (user) {
      mutate({path: {id: user.id}, body: {role}}, {onSuccess: handleSaved});
    }
  }

  return {sheet, user, role, editUser, selectRole, saveRole, isPending, error};
}
