import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  EmptyState,
  Notice,
  QueryList,
  Screen,
  SearchField,
} from '../../../shared/components';
import {useDebouncedValue} from '../../../shared/hooks/useDebouncedValue';
import {RoleSheet} from '../components/RoleSheet';
import {UserRow} from '../components/UserRow';
import {useRoleEditor} from '../hooks/useRoleEditor';
import {useUsers} from '../hooks/useUsers';

export function StaffRolesScreen() {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useUsers(search);
  const editor = useRoleEditor();

  return (
    <Screen
      isScrollable={false}
      header={
        <BackHeader title={t('staff.list.title')}>
          <SearchField
            label={t('staff.list.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </BackHeader>
      }>
      <QueryList
        query={query}
        layout="rows"
        getKey={user => user.id}
        header={
          search === '' && (
            <Notice icon="person-add-outline" message={t('staff.list.hint')} />
          )
        }
        renderItem={user => (
          <UserRow user={user} onPress={() => editor.editUser(user)} />
        )}
        empty={
          <EmptyState
            illustration="search"
            title={t('common.noResults.title')}
            message={t('staff.list.noResults')}
          />
        }
      />
      <RoleSheet editor={editor} />
    </Screen>
  );
}
