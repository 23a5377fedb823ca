import {useState} from 'react';
import {
  Avatar,
  Button,
  ListCard,
  Row,
  Sheet,
} from '../../src/shared/components';
import {TEST_LOGINS, type TestLogin} from './testLogins';

interface TestLoginPickerProps {
  onSelect: (subject: string) => Promise<void>;
}

export function TestLoginPicker({onSelect}: TestLoginPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [isLoading, setIsLoading] = useState(false);

  async function handleSelect(login: TestLogin) {
    setIsOpen(false);
    setIsLoading(true);
    await onSelect(login.getSubject());
    setIsLoading(false);
  }

  return (
    <>
      <Button
        label="Choose a test login"
        variant="inverse"
        icon="person-circle-outline"
        isLoading={isLoading}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title="Test logins"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}>
        <ListCard>
          {TEST_LOGINS.map(login => (
            <Row
              key={login.name}
              title={login.name}
              subtitle={login.description}
              leading={<Avatar name={login.name} />}
              onPress={() => handleSelect(login)}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}
