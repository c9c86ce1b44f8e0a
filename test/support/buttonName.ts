/** The Back button also names where it leads, which a test need not repeat. */
export const buttonName = name => (name === 'Back' ? /^Back(: |$)/ : name);
