export function AttachmentList(_props: { parentPath: string }) {
  return null;
}
