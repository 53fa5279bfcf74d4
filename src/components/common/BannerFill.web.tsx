type Props = { from: string; to: string };

export default function BannerFill({ from, to }: Props) {
  const fill = {
    position: 'absolute',
    inset: 0,
    background: `linear-gradient(to bottom right, ${from}, ${to})`,
  } as const;
  return <div style={fill} />;
}
