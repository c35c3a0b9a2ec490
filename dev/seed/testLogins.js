// The accounts that `npm run dev` creates on its first run.

export const TEST_PASSWORD = 'miterline-dev';

export const TEST_LOGINS = {
  proContractor: {
    description: 'Contractor on Pro',
    userId: 'sample-pro',
    email: 'pro@example.com',
    name: 'Dana Sample',
    roleTag: 'contractor',
    plan: 'pro',
    company: {
      name: 'Sample Ridge Remodeling',
      address: '100 Sample Ridge Road, Portland, OR 97201',
      email: 'pro@example.com',
      licenseNumber: 'SAMPLE-204816',
      phone: '(503) 555-0142',
      taxRatePct: '8',
      website: 'example.com',
    },
  },
  teammate: {
    description: 'Salesperson on that contractor’s team',
    userId: 'sample-sales',
    email: 'sales@example.com',
    name: 'Noor Sample',
    roleTag: 'sales',
    company: { name: 'Sample Home Sales' },
  },
  freeContractor: {
    description: 'Contractor on the free plan, with three sends this month',
    userId: 'sample-free',
    email: 'free@example.com',
    name: 'Marco Sample',
    roleTag: 'contractor',
    company: { name: 'Sample Street Builders' },
  },
  estimator: {
    description: 'Estimator',
    userId: 'sample-estimator',
    email: 'estimator@example.com',
    name: 'Priya Sample',
    roleTag: 'estimator',
    company: { name: 'Sample Take-Offs' },
  },
  firstPlumber: {
    description: 'Plumber',
    userId: 'sample-plumber1',
    email: 'plumber1@example.com',
    name: 'Tom Sample',
    roleTag: 'contractor',
    company: { name: 'Sample Plumbing' },
  },
  secondPlumber: {
    description: 'Rival plumber',
    userId: 'sample-plumber2',
    email: 'plumber2@example.com',
    name: 'Gail Sample',
    roleTag: 'contractor',
    company: { name: 'Sample Pipe and Drain' },
  },
  leadProvider: {
    description: 'Lead provider',
    userId: 'sample-leads',
    email: 'leads@example.com',
    name: 'Lena Sample',
    roleTag: 'lead_provider',
    company: { name: 'Sample Home Leads' },
  },
};
