import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/fakes';
import {PlatformServicesProvider} from '../../../src/services/platform';
import {Button} from '../../../src/shared/components';
import {useExternalLinks} from '../../../src/shared/hooks/useExternalLinks';
import {pressControl, renderInScreen} from '../renderInScreen';

function CallButton() {
  const {openDialer} = useExternalLinks();
  return <Button label="Call" onPress={() => openDialer('+919845012345')} />;
}

async function pressCall(services) {
  await renderInScreen(
    <PlatformServicesProvider services={services}>
      <CallButton />
    </PlatformServicesProvider>,
  );
  await pressControl('Call');
}

describe('useExternalLinks', () => {
  it('opens the dialer when the device has one', async () => {
    const services = createFakeServices();

    await pressCall(services);

    expect(services.links.openedLinks).toEqual([
      {type: 'dialer', phoneNumber: '+919845012345'},
    ]);
  });

  it('shows the number when the device has no dialer', async () => {
    const services = createFakeServices();
    services.links.canOpenLinks = false;

    await pressCall(services);

    expect(
      await screen.findByText(
        'This device cannot make calls. The number is +91 98450 12345.',
      ),
    ).toBeOnTheScreen();
  });
});
