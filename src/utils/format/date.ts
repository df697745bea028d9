/** "February 4, 2027", in the device's zone. */
export function formatDate(time: string): string {
  return new Date(time).toLocaleDateString('en-US', { year: 'numeric', month: 'long', day: 'numeric' });
}
