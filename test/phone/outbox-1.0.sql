-- A phone's database as release 1.0 leaves it after an offline trip. Never edit it: later releases must read it.
-- The test fills in the {placeholders}, which tie it to a server.
pragma user_version = 1;
create table outbox_items (seq integer primary key autoincrement, queue text not null, item text not null);
create index outbox_items_in_order on outbox_items (queue, seq);
create table outbox_state (queue text, field text, value text not null, primary key (queue, field));
create table slots (name text primary key, value text);
insert into outbox_items values (1, '{server} {member}', '{"type":"start","tripId":"{trip}","clientId":"32886417-a16b-4a80-a414-fb6404a3f910","at":"2031-07-14T10:00:00.479Z"}');
insert into outbox_items values (2, '{server} {member}', '{"clientId":"db2dc4f3-3936-5b40-83d9-ee7a8c1d3ef1","at":"2031-07-14T10:00:00.479Z","type":"fix","tripId":"{trip}","lat":52.6,"lng":-0.9,"speedKmh":0,"headingDeg":-1,"accuracyM":8}');
insert into outbox_items values (3, '{server} {member}', '{"clientId":"e51d3db7-f7b1-5ebe-a852-8b0839f17f0d","at":"2031-07-14T10:00:12.486Z","type":"fix","tripId":"{trip}","lat":52.601079,"lng":-0.9,"speedKmh":36,"headingDeg":2,"accuracyM":8}');
insert into outbox_items values (4, '{server} {member}', '{"clientId":"5a62105f-f1f0-5087-8a27-5b09182a6aef","at":"2031-07-14T10:00:23.488Z","type":"fix","tripId":"{trip}","lat":52.602068,"lng":-0.9,"speedKmh":36,"headingDeg":2,"accuracyM":8}');
insert into outbox_items values (5, '{server} {member}', '{"type":"end","tripId":"{trip}","fare":9.5,"payment":"cash","clientId":"b7eea6f3-b4ad-46cf-aa45-79e353325b75","at":"2031-07-14T10:00:30.492Z"}');
insert into outbox_items values (6, '{server} {member}', '{"clientId":"0a77ed5f-edd0-5efe-8f89-3693a3dfeed3","at":"2031-07-14T10:00:30.492Z","type":"fix","tripId":"{trip}","lat":52.602698,"lng":-0.9,"speedKmh":36,"headingDeg":2,"accuracyM":8}');
insert into outbox_state values ('{server}', 'driver', '{"memberId":"{member}","driverId":"{driver}"}');
insert into outbox_state values ('{server} {member}', 'shownAlertIds', '["801420ae-6b38-412f-98e7-a657669276db"]');
insert into outbox_state values ('{server} {member}', 'refusedTaps', '[]');
insert into outbox_state values ('{server} {member}', 'trips', '[{"id":"{trip}","companyId":"fb1bebcf-7664-4d6a-94bf-9e5fcfee1c40","reference":"HPF8660","customerId":"57d516e6-946e-4c9e-8ba2-349a42b115d5","customerName":"Test Customer A","customerPhone":"+442079460003","pickupText":"12 High Street","pickupLat":null,"pickupLng":null,"dropText":"Wrenford Airport","dropLat":null,"dropLng":null,"scheduledAt":"2031-07-14T09:00:00.378Z","driverId":"{driver}","driverName":"Test Driver 2","carId":null,"carPlate":null,"state":"assigned","assignedAt":"2031-07-14T09:00:00.382Z","deliveredAt":"2031-07-14T10:00:00.443Z","acceptedAt":null,"declinedAt":null,"arrivedAt":null,"noShowAt":null,"startedAt":null,"endedAt":null,"cancelledAt":null,"cancelReason":null,"distanceKm":0,"notes":"","passengers":null,"flightNumber":null,"fare":null,"payment":null,"billToId":null,"billToName":null,"seriesId":null,"version":1,"createdAt":"2031-07-14T09:00:00.382Z","updatedAt":"2031-07-14T10:00:00.443Z"}]');
insert into outbox_state values ('{server} {member}', 'server', '{"status":"available","tracks":true,"revision":2}');
insert into outbox_state values ('{server} {member}', 'clockOffsetMs', '0');
insert into outbox_state values ('{server} {member}', 'syncedAt', '1941789600441');
insert into outbox_state values ('{server} {member}', 'answered', '3');
insert into outbox_state values ('{server} {member}', 'unconfirmedAlertIds', '[]');
insert into outbox_state values ('{server} {member}', 'taps', '[{"type":"start","tripId":"{trip}","clientId":"32886417-a16b-4a80-a414-fb6404a3f910","at":"2031-07-14T10:00:00.479Z"},{"type":"end","tripId":"{trip}","fare":9.5,"payment":"cash","clientId":"b7eea6f3-b4ad-46cf-aa45-79e353325b75","at":"2031-07-14T10:00:30.492Z"}]');
insert into outbox_state values ('{server} {member}', 'lastSighting', '{"lat":52.60269796303783,"lng":-0.9,"time":1941789630495}');
insert into outbox_state values ('{server} {member}', 'lastFixAt', '"2031-07-14T10:00:30.492Z"');
insert into outbox_state values ('{server} {member}', 'asked', '6');
insert into outbox_state values ('{server} {member}', 'heldSince', 'null');
insert into outbox_state values ('{server} {member}', 'paused', 'false');
insert into outbox_state values ('{server} {member}', 'failed', '{"times":4,"at":1941789630498}');
