import useAnnouncement from '../hooks/useAnnouncement';
import AppText from './AppText';

const ErrorText = ({ message }) => {
  useAnnouncement(message);

  return (
    <AppText tone="accent" role="alert" aria-live="assertive">
      {message}
    </AppText>
  );
};

export default ErrorText;
