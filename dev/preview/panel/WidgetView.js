/** Draws the widget file in the layout of ios/ShimebiWidgetExtension. */
import Check from 'lucide-react-native/icons/check';
import {AGENDA_APPEARANCE} from '~components/Agenda/agendaAppearance';

function Mark() {
  return <img className="widget-mark" src="/src/assets/mark.svg" alt="" />;
}

function FallbackView({fallback}) {
  return (
    <a className="widget-header widget-fallback" href={fallback.url}>
      <Mark />
      <strong>{fallback.title}</strong>
      <span>{fallback.message}</span>
    </a>
  );
}

function RevenueView({summary, entry, url}) {
  return (
    <a className="widget-header widget-revenue" href={url}>
      <div className="widget-date">
        <strong>{entry.monthLabel}</strong>
        <span>{entry.dayLabel}</span>
      </div>
      <span>{summary.revenueLabel}</span>
      <strong
        className="widget-amount"
        style={{'--character-count': entry.revenue.length}}>
        {entry.revenue}
      </strong>
      <small>{summary.estimateNotice}</small>
    </a>
  );
}

function ItemRow({item, dueDate, palette}) {
  const {tone} = AGENDA_APPEARANCE[item.kind];
  return (
    <a
      className="widget-item"
      href={item.url}
      style={{'--kind': palette.tones[tone].dot}}>
      <strong
        className={item.kind}
        style={{'--character-count': item.title.length}}>
        {item.title}
      </strong>
      <span>{item.subtitle}</span>
      <span className={dueDate.urgency}>{dueDate.label}</span>
    </a>
  );
}

function SummaryView({summary, entry, size, palette}) {
  const isSmall = size === 'small';
  const items = isSmall ? summary.items.slice(0, 1) : summary.items;
  // A small iOS widget is a single tap target.
  const url = isSmall && items.length > 0 ? items[0].url : summary.url;

  return (
    <>
      <RevenueView summary={summary} entry={entry} url={url} />
      {items.length > 0 ? (
        <div className="widget-items">
          {items.map((item, index) => (
            <ItemRow
              key={index}
              item={item}
              dueDate={entry.dueDates[index]}
              palette={palette}
            />
          ))}
        </div>
      ) : (
        <a className="widget-empty" href={url}>
          <Check size={20} color={palette.tones.green.dot} />
          {summary.emptyMessage}
        </a>
      )}
    </>
  );
}

/** The 'small' or 'medium' widget as it shows `file` on `date`. */
export function WidgetView({size, file, date, palette, onOpenUrl}) {
  const entry = file.summary?.entries.find(
    candidate => candidate.date === date,
  );
  const colors = {
    '--header': palette.header,
    '--header-text': palette.headerText,
    '--header-secondary-text': palette.headerSecondaryText,
    '--accent': palette.accent,
    '--surface': palette.surface,
    '--text': palette.text,
    '--secondary-text': palette.secondaryText,
    '--overdue': palette.tones.red.text,
    '--today': palette.tones.orange.text,
  };

  function handleClick(event) {
    event.preventDefault();
    onOpenUrl(event.target.closest('a')?.href ?? file.summary.url);
  }

  return (
    <figure
      className={`widget ${size}`}
      aria-label={`${size} widget`}
      style={colors}
      onClick={handleClick}>
      <link
        rel="stylesheet"
        href="preview/panel/widget.css"
        precedence="panel"
      />
      {entry ? (
        <SummaryView
          summary={file.summary}
          entry={entry}
          size={size}
          palette={palette}
        />
      ) : (
        <FallbackView fallback={file.fallback} />
      )}
    </figure>
  );
}
