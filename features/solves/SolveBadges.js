import Badge from '../../components/Badge';

const SolveBadges = ({ solve }) => (
  <>
    {solve.penalty === 'plus2' && <Badge label="+2" />}
    {solve.isRetry && <Badge label="Retry" tone="info" />}
  </>
);

export default SolveBadges;
