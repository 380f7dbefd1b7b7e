number: 13
name: Fellowship
stance: seek_help
picture: A bonfire burns under the open sky, visible for miles, and people who have never met are walking towards the same light.
gentle_theme: what it means to meet others who know what this is like
situation:
  - It describes a matter that is wider than one person, in which people quite unlike each other have something at stake together.
  - The theme is common ground, and where the line gets drawn between those who count as us and everybody else.
topics:
  relationship:
    - Between people, this points to the friendship within any bond. Doing something side by side, out in the world, can restore what long talks face to face have worn thin.
    - In a relationship, it asks how well the connection does in daylight, among friends and ordinary company. A tie tends to be sturdier when it has room for other people.
  work:
    - At work, this can mean showing something unfinished to people outside your usual group. An aim that can be said in one sentence gives them a way to help.
    - In working life, you do not have to like everyone with whom you share a goal. Some of the best collaborators agree on one thing and on very little else.
  decision:
    - In a decision, a useful test is whether you could give the same reasons to everyone affected. An option that needs a different story for each listener deserves a second look.
    - When you are choosing, you may be treating as private something in which others have a share. Brought in early, they can add options, whereas later they can only react.
  feeling:
    - Inwardly, this can concern the belief that nobody else feels as you do. The thing that seems to set you apart is often what a roomful of strangers would recognise at once.
    - As a state of mind, it can be a hunger to be part of something. That is different from wanting attention, and it is more often fed by lending a hand.
  other:
    - In daily life, this can point to public places and open invitations, such as a class, a club or a shared table. The activity spares everyone the work of being interesting.
    - In practice, a problem that you have been solving alone may be one that many people nearby also have. Mentioning it openly is the cheapest way to find out.
counsel:
  - The hexagram sets the meeting in open country, where nobody is host, and trusts such a company even with the big river.
  - The old advice is to see clearly how people differ, since a group works better when nobody has to pretend to be alike.
unchanging: The common ground may be there already, and lack only somebody willing to say aloud what everyone is there for.
relating:
  - Underneath, this may be about finding people who care about the same thing as you do.
  - The deeper concern may be how to be one of a company while remaining recognisably yourself.
reflection:
  - Who else has a reason to care about this?
  - What could you share with someone who is very unlike you?
followups:
  insight: What do I have in common with the others involved?
  action: How can I turn a private concern into a shared one?
lines:
  - stance: seek_help
    image: people meeting one another at the gate
    theme: meeting people before you size them up
    meaning:
      - A threshold is an easy place to talk, since nobody has yet committed to coming in.
      - No sides have formed so far, and what you do now helps decide whether any do.
    advice: Mention what you have in mind to someone you would normally only greet.
    followup: How can I make myself easier to approach?
  - stance: caution
    image: people meeting only among their own kin
    theme: listening outside your own camp
    meaning:
      - Five people who share your loyalties may amount to one opinion heard five times.
      - Warmth that depends on having outsiders to complain about tends to need a steady supply of them.
    advice: Get one account of this from somebody who has no reason to take your side.
    followup: What is my own circle unable to tell me?
  - stance: caution
    image: troops hidden in the undergrowth for three years, and a lookout on the ridge
    theme: coming down from the lookout
    meaning:
      - When you are concealing a plan, it becomes hard to believe that anybody else is not.
      - Watching from a distance produces endless clues and never the one fact that would let you rest.
    advice: Stop monitoring for a few days, and work out what you would ask directly.
    followup: What could I do with the energy I spend on guard?
  - stance: withdraw
    image: someone up on a rampart who cannot bring themselves to attack
    theme: heeding your reluctance to strike
    meaning:
      - Having prepared for a confrontation does not put you under any obligation to have it.
      - What feels like lost nerve may be the memory that you still have something in common.
    advice: Leave your most wounding point unused, and see what remains to be said.
    followup: How can I climb down from a position with good grace?
  - stance: advance
    image: people who wail at first, and laugh later on finding each other
    theme: working through what keeps you apart
    meaning:
      - From the middle of a separation, it is hard to tell an obstacle from an ending.
      - Fellowship that has been through tears often has an ease which untested good manners never reach.
    advice: Name the largest obstacle to meeting, and work on the part that lies on your side.
    followup: What stands between me and the people I belong with?
  - stance: hold
    image: people meeting one another on the outskirts
    theme: valuing a light connection as it is
    meaning:
      - Nodding acquaintances hold up more of a life than they are usually given credit for.
      - A meeting can fall short of your hopes for it and still leave nothing to be sorry about.
    advice: Enjoy one easy encounter without asking where it leads.
    followup: How much closeness do I actually want here?
