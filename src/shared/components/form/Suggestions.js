import Chip from '../Chip';
import ChipRow from '../ChipRow';

export default function Suggestions({values, onChoose}) {
  return (
    values.length > 0 && (
      <ChipRow scrolls>
        {values.map(value => (
          <Chip key={value} label={value} onPress={() => onChoose(value)} />
        ))}
      </ChipRow>
    )
  );
}
