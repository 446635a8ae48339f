import type { ReactElement } from 'react';

interface NoticeProps {
  title: string;
  text: string;
}

/** Takes the app's place when the preview cannot show it. */
export function Notice({ title, text }: NoticeProps): ReactElement {
  return (
    <div className="preview notice" role="alert">
      <img src="/icon.svg" alt="" />
      <h1>{title}</h1>
      <p>{text}</p>
    </div>
  );
}
