import { SERVER_ADDRESS } from '../platform/serverAddress';

export function pageUrl(page: 'terms' | 'privacy' | 'support'): string {
  return `${SERVER_ADDRESS}/${page}`;
}
