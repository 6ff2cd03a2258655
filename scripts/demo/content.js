// Everyone and everything here is made up.
export const CLIENTS = { daniel: 'Daniel Reed', priya: 'Priya Nair', tom: 'Tom Becker' };

export const FREELANCERS = {
  ama: {
    displayName: 'Ama Owusu',
    title: 'Brand and packaging designer',
    bio: 'I draw logos and packaging for food and drink makers, and hand over files that printers like.',
    skills: ['Branding', 'Illustrator', 'Typography', 'Packaging', 'Figma'],
    hourlyRate: '55',
  },
  kofi: {
    displayName: 'Kofi Mensah',
    title: 'Illustrator and letterer',
    skills: ['Illustrator', 'Lettering'],
    hourlyRate: '48',
  },
  lena: {
    displayName: 'Lena Fischer',
    title: 'Product designer',
    skills: ['Figma', 'Branding', 'Prototyping'],
    hourlyRate: '70',
  },
};

const job = (by, title, budgetType, budget, skills, description) => ({
  by,
  title,
  budgetType,
  budget,
  skills,
  description,
});

export const JOBS = {
  checkout: job(
    'tom',
    'Fix a checkout bug on small screens',
    'hourly',
    '60',
    ['React', 'CSS'],
    'The pay button of our bike shop does nothing on small phones. Find out why, fix it and add a test.',
  ),
  copy: job(
    'priya',
    'Landing page copy for a budgeting app',
    'fixed',
    '180',
    ['Copywriting', 'SEO'],
    'Write the opening, three feature blocks and a short FAQ. Plain and friendly, with no jargon.',
  ),
  logo: job(
    'daniel',
    'Logo for a coffee roaster',
    'fixed',
    '600',
    ['Branding', 'Illustrator', 'Typography'],
    'A fresh mark for a small roastery by the harbour, with a one-page usage guide and files for print and web.',
  ),
  icons: job(
    'priya',
    'Twelve icons for spending categories',
    'hourly',
    '50',
    ['Figma', 'Illustrator', 'Icon design'],
    'A matching set of twelve icons that read well at 24 points, delivered as a Figma library.',
  ),
  bags: job(
    'daniel',
    'Packaging for three coffee blends',
    'fixed',
    '900',
    ['Packaging', 'Illustrator', 'Print'],
    'One bag design in three colourways for our house blends. Our printer has sent the die line, and we would like to order in six weeks.',
  ),
};

export const SKETCH = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
  <rect width="1200" height="800" fill="#F4EADB"/>
  <circle cx="600" cy="330" r="170" fill="#5A2E1B"/>
  <path d="M600 160c-90 110 90 230 0 340" fill="none" stroke="#F4EADB" stroke-width="22"/>
  <path d="M330 600q67-50 135 0t135 0 135 0 135 0M400 670q50-40 100 0t100 0 100 0 100 0" fill="none" stroke="#1F6F78" stroke-width="22" stroke-linecap="round"/>
</svg>`;
