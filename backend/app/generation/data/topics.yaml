# keywords:    words from which the topic is inferred when the user chose none
# weak_keywords: words that suggest the topic only when no keyword of another topic occurs
# fallbacks:   three angles for a question that no rule parses; {span} is the quoted question
# suggestions: what Suggest offers

relationship:
  keywords: >-
    relationship relationships love loves dating date marriage marry married wedding divorce breakup romance
    soulmate crush ex husband wife boyfriend girlfriend fiancé fiancée friend friends friendship family
    mother mum mom father dad parents son daughter kids children brother sister cousin aunt uncle in-laws
    mother-in-law neighbour flatmate housemate roommate forgive reconcile apologise apologize bf gf bff
    neighbours neighbor situationship mate mates stepson stepdaughter grandma grandad niece nephew teenager
  weak_keywords: he she him her us together partner someone guy girl people
  fallbacks:
    - ["{span} What do I most need to understand about this?", "{span} What am I not seeing in this connection?"]
    - ["{span} What do I need in this relationship now?", "{span} What matters most to me here?"]
    - ["{span} What would be a wise next step for me?", "{span} How can I be both honest and kind here?"]
  suggestions:
    - What do I most need to understand about this relationship?
    - What am I bringing to the way things are between us?
    - How can I say what I need without blame?
    - What would help me listen better to someone I love?
    - Where do I need a clearer boundary?
    - What is this friendship asking of me now?
    - How can I begin to repair what has been strained?
    - What am I expecting someone to know without being told?
    - What pattern do I keep repeating with the people close to me?
    - How can I stay close and still be myself?
    - What would help me be ready for a new relationship?
    - What do I still carry from a relationship that has ended?
    - How can I approach a conversation I have been avoiding?
    - What lies beneath the argument we keep having?
    - How can I support someone without taking over?
    - What would rebuilding trust ask of me?
    - What role do I play in my family, and how well does it fit?
    - Where am I giving more than I can give gladly?
    - What makes it hard for me to accept care?
    - How can I meet the distance that has grown between us?
    - What am I taking for granted in someone I love?
    - What would forgiveness mean for me here?
    - How can I make room for new friendships?
    - What do I want from a partnership at this stage of my life?
    - How can I let someone I love change?
    - What is good between us that deserves more attention?
    - How can I disagree and stay connected?
    - What does my jealousy show me about what I need?
    - What kind of company is good for me now?
    - How can I part from someone with care?

work:
  keywords: >-
    work job jobs career boss manager colleague colleagues coworker coworkers team office promotion raise salary
    interview recruiter client clients customers business company firm startup freelance contract project
    deadline deadlines resign hired fired redundant redundancy role position employer thesis phd degree exam
    exams study studies studying university uni course apprenticeship internship shop launch retrain
    teaching lab manuscript stall secondment shift shifts cofounder pitch presentation agency freelancing
    portfolio audition grant dissertation staff employee apprentice cv promoted workplace supervisor editor commissions
    hire hiring overtime workload studio masters supplier profession appraisal linkedin teammate retirement
  weak_keywords: hours meeting working offer application applications desk training retire quit
  fallbacks:
    - ["{span} What do I most need to understand about this?", "{span} What am I overlooking in my work here?"]
    - ["{span} What do I want from my work at this point?", "{span} What matters most to me here?"]
    - ["{span} Where would my effort count most?", "{span} What would be a wise next step for me?"]
  suggestions:
    - What do I most need to understand about my work right now?
    - Where would my effort count most this week?
    - What is holding this project back?
    - Which of my strengths am I leaving unused?
    - How can I work well with someone I find difficult?
    - What would I need in order to feel ready for more responsibility?
    - What is my restlessness at work pointing to?
    - How can I ask for the recognition I want?
    - What does good work look like at this stage of my life?
    - What could I stop doing at work without real loss?
    - How can I prepare for the opportunity I am hoping for?
    - What can I learn from my latest setback?
    - How can I keep work from taking over my days?
    - What does my team need from me now?
    - What skill is worth my patience this year?
    - How can I make a good start in a new role?
    - What am I avoiding by staying busy?
    - What would help me finish what I have started?
    - How can I keep my spirits up while I look for work?
    - What kind of leader does this situation call for?
    - What is useful in the criticism I have received?
    - Where am I aiming for perfect when good would do?
    - What does my idea need before I share it?
    - Who could I learn from at this point in my career?
    - How can I stay steady while things change at work?
    - What can I expect if I stay on my present career path?
    - What first drew me to this work, and where is it now?
    - How can I find a pace that I can keep up?
    - What would success mean if nobody else were watching?
    - How can I raise a concern so that it is heard?

decision:
  keywords: decide deciding decision choose choosing choice option options dilemma torn crossroads
  fallbacks:
    - ["{span} What do I need to understand before I choose?", "{span} What am I not seeing in this choice?"]
    - ["{span} What matters most to me in this decision?", "{span} What am I really hoping for here?"]
    - ["{span} What would help me choose with a clear head?", "{span} What could I find out before deciding?"]
  suggestions:
    - What do I need to understand before I make this choice?
    - What matters most to me in this decision?
    - What am I not seeing about the options in front of me?
    - What can I expect if I go ahead?
    - What can I expect if I leave things as they are?
    - What is making this choice so hard?
    - What would I choose if I were less afraid?
    - Whose expectations am I carrying into this decision?
    - What would I have to give up in order to say yes?
    - What would saying no make room for?
    - What small experiment could tell me more?
    - What do I need to understand about the timing of this step?
    - What third option have I not considered?
    - What do I already know that I am reluctant to admit?
    - How can I tell caution from avoidance here?
    - What is drawing me towards this change?
    - What might this choice look like five years from now?
    - Who else does this decision touch, and how?
    - What is waiting costing me?
    - What could I gain by taking longer to decide?
    - Which part of this decision is really mine to make?
    - What would help me commit to the path I have chosen?
    - How can I make peace with the option I let go?
    - What assumption is my plan resting on?
    - Where do my head and my heart disagree?
    - What would be enough information for me to decide?
    - What am I holding on to because of what it has already cost me?
    - Whose counsel would help me most with this choice?
    - What kind of person am I becoming through this choice?
    - How can I leave myself room to change course?

feeling:
  keywords: >-
    feel feeling feelings felt mood emotions sad sadness unhappy happiness lonely loneliness lost stuck
    angry anger anxious anxiety nerves nervous restless tired exhausted overwhelmed stress stressed numb empty
    jealous guilt guilty shame ashamed grief grieving fear afraid scared worried worry calm peace confidence
    patient motivation unmotivated overthinking myself
    missing homesick bored envy dread regret resentment
  weak_keywords: energy flat heavy numbness crying cry
  fallbacks:
    - ["{span} What is this feeling asking me to notice?", "{span} What do I most need to understand about this?"]
    - ["{span} What do I need most at the moment?", "{span} What would steady me now?"]
    - ["{span} How can I be kind to myself in this?", "{span} What small step is open to me today?"]
  suggestions:
    - What is this feeling trying to tell me?
    - What do I need most today?
    - What lies beneath my restlessness?
    - How can I be kinder to myself right now?
    - What would help me feel steadier?
    - What is my anger trying to protect?
    - What am I ready to stop carrying?
    - How can I make room for sadness and still get through the day?
    - Where is my energy going?
    - What restores me that I have been neglecting?
    - How can I live more easily with not knowing?
    - What is keeping me stuck?
    - What does my envy show me about what I want?
    - How can I tell a useful worry from a habit of worrying?
    - What would help me forgive myself?
    - What feeling have I been putting off?
    - How can I meet my loneliness?
    - Where could I find more joy in ordinary days?
    - What story about myself have I outgrown?
    - What would real rest look like for me?
    - How can I answer my inner critic?
    - What is my grief asking of me now?
    - What helps me feel most like myself?
    - How can I trust a good spell while it lasts?
    - What am I afraid would happen if I slowed down?
    - Where could my confidence come from now?
    - What can I learn from this disappointment?
    - How can I respond when everything feels like too much?
    - What am I grateful for that I have not acknowledged?
    - What am I longing for?

other:
  keywords: ""
  fallbacks:
    - ["{span} What do I most need to understand about this?", "{span} What might I be overlooking here?"]
    - ["{span} What matters most to me here?", "{span} What is this asking of me?"]
    - ["{span} What would be a wise next step for me?", "{span} What attitude would serve me best?"]
  suggestions:
    - What deserves my attention today?
    - What do I need to understand about the week ahead?
    - What is this season of my life about?
    - What is beginning that I have not yet noticed?
    - What is coming to an end, and how can I end it well?
    - What am I overlooking in my present situation?
    - How can I make my home a better place to be?
    - Which habit is shaping my days most?
    - What would a simpler life look like for me?
    - What does my creative life need now?
    - How can I make the most of the journey ahead?
    - Where am I pushing when I could be patient?
    - Where am I waiting when I could begin?
    - What can I learn from the past month?
    - What do I want to make more time for?
    - How can I be of use to the people around me?
    - What is out of balance in my days?
    - What promise to myself needs renewing?
    - How can I meet a change I did not choose?
    - What is going well that I could build on?
    - What question have I been afraid to ask?
    - Where do I feel that I belong?
    - What is my curiosity leading me towards?
    - What unfinished thing is taking up room in my mind?
    - How can I live closer to what I value?
    - What would be a good intention for the coming month?
    - What have I learned that I am not yet living by?
    - How can I bring more play into my life?
    - What attitude would serve me best tomorrow?
    - How can I deepen my practice of reflection?
