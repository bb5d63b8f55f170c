import {PAGE_WIDTH} from '~services/documentPdf/pageLayout';
import {useFakeState} from '../useFakeState';

const FRAME_STYLE = {flex: 1, border: 0};

/** Scales the pages to the frame's width and spaces them, as a PDF viewer does. */
function fitPages({currentTarget: frame}) {
  const {documentElement, body} = frame.contentDocument;
  documentElement.style.scrollbarWidth = 'none';
  Object.assign(body.style, {
    zoom: frame.clientWidth / PAGE_WIDTH,
    display: 'grid',
    gap: '24px',
  });
}

export function ShareOverlay({services: {shareSheet}}) {
  const {sharedFile} = useFakeState(shareSheet.state);
  if (!sharedFile) {
    return null;
  }
  return (
    <div className="system-sheet" role="dialog" aria-label="Share sheet">
      <header>
        {sharedFile.name}
        <button onClick={() => shareSheet.state.update({sharedFile: null})}>
          Dismiss
        </button>
      </header>
      {sharedFile.mimeType === 'application/pdf' ? (
        <iframe
          title="PDF preview"
          srcDoc={sharedFile.text}
          onLoad={fitPages}
          style={FRAME_STYLE}
        />
      ) : (
        <pre tabIndex={0}>{sharedFile.text}</pre>
      )}
    </div>
  );
}
