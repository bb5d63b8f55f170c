import {useFakeState} from '../useFakeState';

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
      <pre tabIndex={0}>{sharedFile.text}</pre>
    </div>
  );
}
