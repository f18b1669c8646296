export function NewsCard() {
  return null;
}
