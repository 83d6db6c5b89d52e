export const offers = {
  errors: {
    class_is_teacher: 'You are teaching this class, so you do not need a seat.',
    class_not_teacher: 'Only the teacher of this class can do that.',
    class_already_joined: 'You already have a seat in this class.',
    class_not_joined: 'You do not have a seat in this class.',
    class_not_attendee: 'Only those who came can review this class. You pay nothing for it.',
    class_already_reviewed: 'You have already reviewed this class.',
    class_full: 'This class is full. A seat may open up if someone leaves.',
    class_cancelled: 'This class was cancelled.',
    class_held: 'This class has already been held.',
    class_not_held: 'You can review once the teacher has ticked who came.',
    class_settled: 'The hours are already credited, so attendance can no longer change.',
    class_started: 'This class has started. If you are not there, you pay nothing.',
    class_not_started: 'You can tick who came once the class has started.',
    class_start_in_past: 'That time has passed. A class can start up to 15 minutes ago.',
    class_seats_taken:
      '{{participantCount, number}} people have joined, so the class needs at least that many seats.',
    class_cost_fixed: 'Someone has already joined, so the hours cannot go up.',
    class_cost_changed: 'This class now costs {{hours}} h. Join again if that suits you.',
    class_attendee_unknown: 'Tick only people who have a seat in this class.',
    class_thread_private: 'Messages are for the teacher and those who joined the class.',
  },
} as const;
