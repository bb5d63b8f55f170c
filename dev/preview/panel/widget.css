.widget {
  display: flex;
  height: 155px;
  margin: 0 0 12px;
  overflow: hidden;
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 2px 10px rgb(8 15 30 / 22%);
  font: 11px/16px Poppins-Regular;
}
.widget.small {
  flex-direction: column;
  width: 155px;
}
.widget a {
  box-sizing: border-box;
  text-decoration: none;
}

.widget-header {
  display: flex;
  flex-direction: column;
  padding: 14px;
  background: var(--header);
  color: var(--header-secondary-text);
}
.widget-fallback {
  flex: 1;
}
.widget-fallback strong {
  margin-top: auto;
  color: var(--header-text);
  font: 16px/24px Poppins-Bold;
}
.widget-mark {
  width: 28px;
}

.widget-revenue {
  flex: 0 0 132px;
  container-type: inline-size;
  white-space: nowrap;
}
.small .widget-revenue {
  flex-basis: 96px;
  padding-block: 10px 6px;
}
.widget-date {
  display: flex;
  flex-direction: column;
  margin-bottom: auto;
}
.small .widget-date {
  flex-direction: row;
  justify-content: space-between;
  align-items: baseline;
}
.widget-date strong {
  color: var(--accent);
  font: 14px/21px Poppins-Bold;
}
.widget-amount {
  color: var(--header-text);
  font: min(24px, 160cqw / var(--character-count)) / 1.4 Poppins-Bold;
}
.widget-revenue small {
  font-size: 10px;
}
.small .widget-revenue small {
  display: none;
}

.widget-items {
  display: grid;
  flex: 1;
  grid-template: repeat(3, 1fr) / minmax(0, 1fr);
  container-type: inline-size;
  padding: 6px 12px;
}
.small .widget-items {
  grid-template-rows: 1fr;
}
.widget-item {
  display: grid;
  grid-template-columns: 4px minmax(0, 1fr) auto;
  align-content: center;
  column-gap: 7px;
  color: var(--secondary-text);
}
.widget-item::before {
  content: '';
  grid-row: span 2;
  margin-block: 2px;
  border-radius: 2px;
  background: var(--kind);
}
.widget-item > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.widget-item strong {
  grid-column: span 2;
  color: var(--text);
  font: 12px/18px Poppins-SemiBold;
}
.widget-item .payment {
  font-size: min(12px, 150cqw / var(--character-count));
}
.widget-item .overdue {
  color: var(--overdue);
  font-family: Poppins-SemiBold;
}
.widget-item .today {
  color: var(--today);
  font-family: Poppins-SemiBold;
}

.widget-empty {
  display: flex;
  flex: 1;
  justify-content: center;
  align-items: center;
  gap: 6px;
  padding: 0 12px;
  color: var(--text);
  font: 12px/18px Poppins-SemiBold;
}
.widget-empty svg {
  flex: none;
}
