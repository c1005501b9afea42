import Button from '../../components/Button';
import { NewerStoreError, StoreLockedError } from '../../logbook/storeErrors';
import FullScreenNotice from './FullScreenNotice';

const describeError = (error) => {
  if (error instanceof NewerStoreError) {
    return {
      icon: 'update',
      title: 'Your solves are from a newer version',
      message: 'Update Quarterturn to open them. Nothing has been changed.',
    };
  }
  if (error instanceof StoreLockedError) {
    return {
      icon: 'tab',
      title: 'Quarterturn is open in another tab',
      message: 'Carry on there, or close that tab and try again.',
    };
  }
  return {
    icon: 'database-alert-outline',
    title: 'Your solves could not be read',
    message: `Nothing has been changed. Try again, or restart the device. (${error.message})`,
  };
};

const StoreErrorView = ({ error, onRetry }) => (
  <FullScreenNotice {...describeError(error)}>
    <Button label="Try again" isPrimary onPress={onRetry} testID="retry-load" />
  </FullScreenNotice>
);

export default StoreErrorView;
