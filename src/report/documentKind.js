/** What a document is called. With no term, a Warranty is proof of service alone. */
export function documentKind(template, termMonths) {
  return template === 'warranty' && termMonths === 0 ? 'proof' : template;
}
