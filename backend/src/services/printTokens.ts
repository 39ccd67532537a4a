export const printButtonStyles = `
aside { margin-bottom: 16px; text-align: center }
aside button { min-height: 44px; padding: 0 20px; border: 0; border-radius: 12px; background: #0f172a; color: #fff; font: 600 15px system-ui, sans-serif; cursor: pointer }
@media print { aside { display: none } }`;
