import Panel from '../../components/common/Panel';
import Typography from '../../components/common/Typography';

type Props = { name: string; detail: string };

export default function NamedRow({ name, detail }: Props) {
  return (
    <Panel>
      <Typography variant="strong">{name}</Typography>
      <Typography variant="meta" color="inkMuted">
        {detail}
      </Typography>
    </Panel>
  );
}
