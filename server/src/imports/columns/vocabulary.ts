/**
 * The words of column headers, by what they mean: English, German, French, Spanish, Italian, Portuguese, Dutch,
 * the Nordic languages, Polish, Turkish and Russian. A phrase is written without its spaces.
 */
export const vocabulary = {
  filler:
    'of the and at value full main primary default assigned lead display info details exact your line where stamm ' +
    'der des und de du la le del di da do van complet completo scheduled planned requested agreed fixed',
  other:
    'id fax label emergency return timestamp created expiry expires birth birthday email mail erstellt geburt',
  name: 'name names nominativo nom nombre nome naam nimi namn navn nazwa imieinazwisko adsoyad adisoyadi isim имя фио',
  first: 'first given forename fname vorname prénom voornaam etunimi förnamn fornavn imię ad',
  middle: 'middle additionalname tussenvoegsel отчество',
  last:
    'last family surname lname nachname familienname famille apellido apellidos cognome sobrenome apelido ' +
    'achternaam sukunimi efternamn etternavn efternavn nazwisko soyad soyadı фамилия',
  organisation:
    'organisation organization company firma unternehmen société entreprise empresa azienda ragionesociale ' +
    'bedrijf yritys företag şirket компания организация',
  customer:
    'customer customers cust client clients passenger guest rider caller traveller traveler kunde kunden kundin ' +
    'fahrgast gast passager voyageur cliente clientes pasajero passeggero passageiro klant passagier asiakas ' +
    'matkustaja kund klient pasażer müşteri yolcu клиент пассажир заказчик',
  contact: 'contact contacts kontakt contacto contatto contato',
  phone:
    'phone ph tel telephone telefon rufnummer teléfono telefono telefone telefoon puhelin puh tlf whatsapp ' +
    'телефон телефона',
  mobile:
    'mobile mob cell cellular mobil handy portable móvil celular cellulare telemóvel mobiel gsm matkapuhelin cep мобильный',
  second:
    'second secondary other alt alternate alternative home work business office privat geschäftlich fixe fijo',
  landline: 'landline festnetz',
  number: 'number no nr num n nummer numéro numer numarası номер',
  licence:
    'licence license lic dl badge permit pco führerschein pschein permis permisdeconduire licencia permiso carnet ' +
    'patente cnh rijbewijs ajokortti körkort prawojazdy ehliyet права удостоверение',
  driver:
    'driver drivers driving chauffeur chauffeurs fahrer fahrerin conducteur conductor chofer autista conducente ' +
    'motorista bestuurder kuljettaja förare sjåfør kierowca sürücü şoför водитель',
  car:
    'car cars vehicle vehicles veh cab taxi fleet auto autos fahrzeug fahrzeuge wagen kfz véhicule voiture vehículo ' +
    'coche veicolo veículo voertuig ajoneuvo fordon bil pojazd samochód araç автомобиль машина',
  plate:
    'plate reg regn rego registration vrm vrn kennzeichen nummernschild amtliches immatriculation dimmatriculation ' +
    'plaque matrícula placa targa kenteken rekisteri rekisteritunnus registrerings rejestracja rejestracyjny plaka госномер',
  make: 'make brand manufacturer marke hersteller marque marca merk merkki märke marka марка',
  model: 'model modell modèle modelo modello malli модель',
  type: 'type method mode kind by typ art weise tipo forma método moyen wijze tapa sätt sposób способ тип',
  seats:
    'seats seat seating seater capacity sitze sitzplätze plätze places plazas asientos posti lugares zitplaatsen paikat paikkoja platser miejsca koltuk мест',
  people:
    'passengers pax persons people guests personen fahrgäste passagers personnes pasajeros personas passeggeri passageiros passagiers matkustajat henkilöä passagerare osoby пассажиров',
  count: 'count qty max anzahl zahl aantal antal liczba количество',
  archived: 'archived deleted inactive archiviert archivé archivado',
  trip: 'trip job ride journey travel service transfer fahrt course trajet viaje servicio corsa viagem rit поездки',
  booking:
    'booking bookings trips jobs rides reservation reservations order buchung buchungen fahrten auftrag reserva',
  date: 'date day when datum tag termin jour fecha día data giorno dag päivä päivämäärä pvm dato tarih дата',
  time: 'time hour uhrzeit zeit uhr heure horaire hora horario ora orario tijd tijdstip aika klo kello kellonaika tid godzina saat время',
  pickup:
    'pickup pu pick from origin source start collection collect departure von abhol abholung abfahrt abfahrts ' +
    'départ priseencharge origen recogida desde salida partenza ritiro origem partida ophaal vertrek nouto lähtö ' +
    'mistä från fra skąd odbioru nereden откуда подачи',
  drop:
    'drop dropoff to destination dest setdown end nach ziel arrivée darrivée destino hasta llegada destinazione ' +
    'arrivo naar bestemming kohde minne mihin määränpää till til dokąd cel docelowy nereye куда назначения',
  address:
    'address addr location place point street adresse anschrift straße lieu dirección lugar indirizzo luogo endereço morada local adres osoite paikka adress адрес',
  town: 'town city suburb ort stadt ville ciudad città cidade plaats kaupunki miasto город',
  postcode: 'postcode postalcode codepostal zip zipcode plz postleitzahl cp cap',
  latitude: 'latitude lat breitengrad latitud',
  longitude: 'longitude lng lon long längengrad longitud',
  state: 'status state statut état estado stato tila durum статус',
  flight: 'flight flt flug vol vuelo volo voo vlucht lento flyg lot uçuş рейс',
  fare:
    'fare price amount cost charge rate quote quoted preis fahrpreis festpreis betrag prix tarif montant precio ' +
    'importe tarifa prezzo importo tariffa preço valor prijs bedrag hinta pris cena kwota ücret fiyat цена стоимость сумма',
  total: 'total grand gesamt summe totale totaal',
  currency: 'eur euro gbp usd chf inr in',
  payment:
    'payment pmt pay paid zahlung zahlungs zahlart bezahlung paiement règlement pago pagamento betaling betaal maksu betalning płatność płatności ödeme оплата оплаты',
  payer:
    'billto billedto invoiceto chargeto billing payer account rechnungan rechnungsempfänger kostenträger facturerà facturara',
  notes:
    'notes note comment comments remarks remark instructions special notiz notizen bemerkung bemerkungen hinweis ' +
    'anmerkung kommentar remarque remarques commentaire notas observaciones observações opmerking opmerkingen ' +
    'lisätiedot huom anteckningar uwagi notlar примечание комментарий',
};

export type Concept = keyof typeof vocabulary;

/** Words that mean nothing inside a header, but "from" or "to" when they are all of it. */
export const loneWords = { pickup: 'de da van od', drop: 'a vers para' };
