export const FISCAL_ID = '00112233445566778899AABBCCDDEEFF';

export const MONTENEGRO_LINK = `https://mapr.tax.gov.me/ic/#/verify?iic=${FISCAL_ID}&tin=09000001&crtd=2027-01-05T12:10:30+01:00&ord=41&bu=aa111aa111&cr=bb222bb222&sw=cc333cc333&prc=23.45`;

export const ALBANIA_LINK = `https://efiskalizimi-app.tatime.gov.al/invoice-check/#/verify?iic=${FISCAL_ID}&tin=L00000001A&crtd=2026-07-01T09:00:00+02:00&prc=360.0`;

export const SERBIA_LINK = 'https://suf.purs.gov.rs/v/?vl=QUJDREVGRw%3D%3D';
