import RegionPicker from '../components/RegionPicker';

export default function TimeZoneScreen() {
  return <RegionPicker field="timeZone" />;
}
