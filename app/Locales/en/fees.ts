export const fees = {
  errors: {
    lease_not_billable: 'An invoice can be issued only on a signed lease.',
    invoice_differs:
      'This invoice was already issued with the details you first sent. Find it under Fees.',
    invoice_void: 'This invoice has been voided.',
    invoice_settled: 'This invoice is already paid in full.',
    invoice_has_payments:
      'This invoice has confirmed payments. Void those first.',
    payment_differs:
      'This invoice already has a different payment with this reference.',
    payment_voided:
      'A payment with this reference was voided. Use another reference.',
    payment_page_not_set_up:
      'Online payment is not set up. Ask the center’s management how to pay.',
    feed_restarted: 'The data was restored from a backup. Load it again.',
  },
};
