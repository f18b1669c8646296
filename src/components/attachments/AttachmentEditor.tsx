export function AttachmentEditor(_props: { parentPath: string }) {
  return null;
}
