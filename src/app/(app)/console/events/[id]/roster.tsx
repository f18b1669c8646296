export default function RosterScreen() {
  return null;
}
