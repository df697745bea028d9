import type { ReactElement } from 'react';

export function WebPage({ url, title }: { url: string; title: string }): ReactElement {
  return <iframe src={url} title={title} style={{ flex: 1, border: 0 }} />;
}
