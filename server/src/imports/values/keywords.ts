import { fold } from '@cab/core/text/words';
import { byWord } from '../columns/concepts.ts';

const NEGATIONS = ['not', 'nicht', 'non', 'no', 'niet'];

/** Looks a cell up as one phrase and failing that, unless it is negated, by its words if they all agree. */
function reader<Meaning extends string>(
  lists: Record<Meaning, string>,
): (typed: string) => Meaning | undefined {
  const meanings = byWord(lists);
  return (typed) => {
    const words: string[] = fold(typed).match(/[\p{L}\p{N}]+/gu) ?? [];
    const found = new Set(words.flatMap((word) => meanings.get(word) ?? []));
    const negated = words.some((word) => NEGATIONS.includes(word));
    return meanings.get(words.join('')) ?? (found.size === 1 && !negated ? [...found][0] : undefined);
  };
}

export const readState = reader({
  cancelled:
    'cancelled canceled cancel cancellation cxl cxld canx void voided deleted rejected declined aborted noshow ' +
    'storniert storno abgesagt annulé annulée cancelado cancelada anulado anulada annullato annullata cancellato ' +
    'geannuleerd peruttu peruutettu avbokad avbestilt anulowany anulowane iptal отменен отменена отмена',
  completed:
    'completed complete done finished closed droppedoff invoiced erledigt abgeschlossen gefahren beendet terminé ' +
    'terminée effectué completado finalizado realizado completato concluído voltooid afgerond valmis ajettu ' +
    'slutförd zakończony tamamlandı выполнен завершен',
  started: 'started inprogress onboard pob ontrip gestartet unterwegs encours encurso',
  open:
    'unassigned assigned booked confirmed unconfirmed pending new open scheduled planned reserved active accepted ' +
    'allocated unallocated dispatched upcoming prebooked ok paid offen bestätigt gebucht geplant zugewiesen neu ' +
    'confirmé confirmée réservé prévu confirmado confirmada pendiente reservado asignado confermato prenotato ' +
    'bevestigd gepland vahvistettu varattu bokad potwierdzony подтвержден новый',
});

export const readPayment = reader({
  cash: 'cash bar bargeld barzahlung espèces liquide efectivo contanti dinheiro contant käteinen kontant gotówka nakit наличные',
  card:
    'card cc creditcard debit visa mastercard amex contactless karte kreditkarte ec kartenzahlung carte cb tarjeta ' +
    'carta cartão pin kaart kortti kort karta kart карта',
  account:
    'account acc acct invoice invoiced bill billed rechnung konto compte facture cuenta factura conto fattura ' +
    'fatura rekening factuur lasku faktura счет',
});

export const readYes = reader({ yes: 'yes y true 1 x ja wahr oui si sim kyllä tak evet да archived' });
