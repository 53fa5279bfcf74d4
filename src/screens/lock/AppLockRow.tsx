export default function AppLockRow() {
  return null;
}
