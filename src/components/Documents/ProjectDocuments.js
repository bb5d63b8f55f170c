export function ProjectDocuments() {
  return null;
}
