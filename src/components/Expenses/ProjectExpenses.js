export function ProjectExpenses() {
  return null;
}
