/** Builders shared by the generated datasets. */
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import {shiftDate} from '~domain/dates';
import {suggestPaymentDate} from '~domain/paymentTerms';
import {buildDocument, buildDocumentLine, buildProject} from './recordBuilders';

/** Returns a project that `client` received on `deliveryDate` and paid on time. */
export function buildCompletedProject({
  client,
  title,
  amountExTax,
  deliveryDate,
}) {
  const invoiceDate = shiftDate(deliveryDate, 2);
  const paymentDueDate = suggestPaymentDate(
    {deliveryDate, invoiceDate},
    client,
  );
  return buildProject({
    clientId: client.id,
    title,
    amountExTax,
    isWithholdingEnabled: client.isWithholdingEnabled,
    status: 'completed',
    deliveryDate,
    invoiceDate,
    paymentDueDate,
    deliveredAt: deliveryDate,
    invoicedAt: invoiceDate,
    paidAt: paymentDueDate,
    completedAt: paymentDueDate,
  });
}

/** Returns a sent or paid invoice for each invoiced project, numbered in date order. */
export function buildIssuedInvoices({projects, clients, profile, language}) {
  const sequencesByYear = {};
  return sortBy(
    projects.filter(project => project.invoicedAt),
    'invoicedAt',
  ).map(project => {
    const year = project.invoicedAt.slice(0, 4);
    sequencesByYear[year] = (sequencesByYear[year] ?? 0) + 1;
    const client = clients.find(({id}) => id === project.clientId);
    const {title, amountExTax, taxRate, isWithholdingEnabled} = project;
    return buildDocument({
      projectId: project.id,
      number: `I-${year}-${String(sequencesByYear[year]).padStart(3, '0')}`,
      status: project.paidAt ? 'paid' : 'sent',
      subject: title,
      language,
      issueDate: project.invoicedAt,
      dueDate: project.paymentDueDate,
      transactionDate: project.deliveryDate,
      lines: [
        buildDocumentLine({
          description: title,
          unitPrice: amountExTax,
          taxRate,
          isWithholdingEnabled,
        }),
      ],
      issuer: pick(profile, [
        'businessName',
        'ownerName',
        'address',
        'bankDetails',
        'registrationNumber',
      ]),
      recipient: pick(client, ['name', 'honorific', 'contactName', 'address']),
    });
  });
}
