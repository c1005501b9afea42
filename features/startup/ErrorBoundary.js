import { Component } from 'react';
import Button from '../../components/Button';
import DialogProvider from '../../components/modals/DialogProvider';
import BackupButton from '../transfer/backup/BackupButton';
import FullScreenNotice from './FullScreenNotice';

/** The logbook lives above this boundary, so it can still be backed up after a rendering error. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <DialogProvider key="recovery">
        <FullScreenNotice
          icon="alert-outline"
          title="Something went wrong"
          message="Your solves are still here. Back them up, then try again."
        >
          <BackupButton />
          <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
        </FullScreenNotice>
      </DialogProvider>
    );
  }
}

export default ErrorBoundary;
