import RegionPicker from '../components/RegionPicker';

export default function CurrencyScreen() {
  return <RegionPicker field="currency" />;
}
